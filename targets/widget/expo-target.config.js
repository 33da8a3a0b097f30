/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'widget',
  name: 'LullmereWidget',
  displayName: 'Lullmere',
  deploymentTarget: '16.4',
  colors: { $accent: '#b4c5ff', $widgetBackground: '#0b0f19' },
  entitlements: { 'com.apple.security.application-groups': ['group.com.lullmere.app'] },
};

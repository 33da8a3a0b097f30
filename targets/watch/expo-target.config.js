/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'watch',
  name: 'LullmereWatch',
  displayName: 'Lullmere',
  deploymentTarget: '10.0',
  icon: '../../assets/icons/crescent.png',
  colors: { $accent: '#b4c5ff' },
};

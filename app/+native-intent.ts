import { Linking, Platform } from 'react-native';

/**
 * On Android the router waits only 150 ms for the link that launched the app. A slow cold start
 * would lose a widget's Play, so the link is read again here, without a timeout.
 */
export async function redirectSystemPath(link: {
  path: string;
  initial: boolean;
}): Promise<string> {
  if (!link.initial || Platform.OS !== 'android') return link.path;
  return (await Linking.getInitialURL()) ?? link.path;
}

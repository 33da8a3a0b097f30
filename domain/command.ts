/**
 * Widgets, voice intents and launcher shortcuts all open one of these links:
 *
 *     lullmere://command/play
 *     lullmere://command/scene?id=steadyRain
 *     lullmere://command/timer?minutes=30
 *     lullmere://command/stop
 */
export const PLAY_LINK = 'lullmere://command/play';

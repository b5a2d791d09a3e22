/** Track Player opens this URL when its Android notification is tapped. */
const PLAYER_NOTIFICATION_URL = 'trackplayer://notification.click';
const SIGN_IN_URL = 'rehear://sign-in';

/** Maps a URL with which the system opened the app to a route. */
export function redirectSystemPath({ path }: { path: string }): string {
  if (path.startsWith(PLAYER_NOTIFICATION_URL)) {
    return '/player';
  }
  // The router decodes the query of a URL with a scheme twice, which turns the + of an address into a space.
  return path.replace(SIGN_IN_URL, '/sign-in');
}

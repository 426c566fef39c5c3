import { Linking, Platform, Share } from 'react-native';

export const linking = {
  openUrl: (url) => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
  // Android ignores `url`, so the link is part of the message there.
  shareLink: ({ title, url }) =>
    Share.share(Platform.OS === 'ios' ? { message: title, url } : { message: `${title}\n${url}` }),
};

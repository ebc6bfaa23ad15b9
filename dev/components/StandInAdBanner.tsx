import { useEffect, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import type { AdBannerProps } from '@/services/ad-banner';

export function StandInAdBanner({
  onFailed,
  fails,
}: AdBannerProps & { fails?: boolean }): ReactElement | null {
  useEffect(() => {
    if (fails) onFailed();
  }, [fails, onFailed]);

  if (fails) return null;
  return (
    <View style={styles.banner}>
      <Text allowFontScaling={false} style={[styles.text, styles.badge]}>
        Ad
      </Text>
      <Text allowFontScaling={false} style={styles.text}>
        Sample banner
      </Text>
    </View>
  );
}

// An ad brings its own colours, whatever the app's theme.
const styles = StyleSheet.create({
  banner: {
    alignSelf: 'center',
    width: 320,
    maxWidth: '100%',
    height: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    borderRadius: 8,
    backgroundColor: '#565A6E',
  },
  text: { color: '#FFFFFF', fontSize: 13 },
  badge: { paddingHorizontal: 5, borderWidth: 1, borderRadius: 4, borderColor: '#FFFFFF', fontSize: 11 },
});

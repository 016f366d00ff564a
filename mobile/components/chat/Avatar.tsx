import type { Profile } from '@daycomb/core/chat';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '@/constants/theme';
import { usePalette } from '@/stores/theme';
import { getFillStyle } from '../common/memoizeStyle';
import { Text } from '../common/Text';
import { Icon } from '../icons/Icon';
import { MediaImage } from '../media/MediaImage';

type Props = {
  profile?: Pick<Profile, 'displayName' | 'avatarKey'>;
  /** Shown if there is no profile. */
  icon?: 'person' | 'people';
  size?: number;
};

function getInitials(name: string): string {
  const words = name.split(/\s+/).slice(0, 2);
  return words
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();
}

/** Decorative: the name must appear beside it. */
export function Avatar({ profile, icon = 'person', size = 40 }: Props) {
  const fillStyle = getFillStyle(usePalette().cell);
  const dimensions = { width: size, height: size };
  if (profile?.avatarKey) return <MediaImage mediaKey={profile.avatarKey} style={dimensions} />;
  return (
    <View aria-hidden style={[styles.tile, dimensions, fillStyle]}>
      {profile?.displayName ? (
        <Text style={{ fontSize: 0.42 * size, lineHeight: 0.6 * size }} allowFontScaling={false}>
          {getInitials(profile.displayName)}
        </Text>
      ) : (
        <Icon name={icon} size={0.6 * size} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS },
});

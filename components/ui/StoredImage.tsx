import { Image, type ImageContentFit } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useFileUri } from '@/hooks/useFileUri';
import { colours } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  path: string;
  label: string;
  fit?: ImageContentFit;
  style: StyleProp<ViewStyle>;
}

export function StoredImage({ path, label, fit = 'cover', style }: Props) {
  const { t } = useTranslation();
  const uri = useFileUri(path);
  const [unreadable, setUnreadable] = useState<string>();

  if (uri === null || unreadable === path) {
    return (
      <View style={[styles.missing, style]}>
        <Icon name="image-off-outline" colour="muted" />
        <Text variant="caption" colour="slate" centred>
          {t('common.photoMissing')}
        </Text>
      </View>
    );
  }
  return (
    <View style={[styles.frame, style]}>
      {uri !== undefined && (
        // A cached copy would outlive the photo's deletion.
        <Image
          source={{ uri }}
          cachePolicy="none"
          contentFit={fit}
          accessibilityLabel={label}
          onError={() => setUnreadable(path)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', backgroundColor: colours.white },
  missing: { alignItems: 'center', justifyContent: 'center', backgroundColor: colours.field },
});

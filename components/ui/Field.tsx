import { useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { LIMITS } from '@/domain/limits';
import { colours, sizes, space, typography } from '@/theme';
import { scaledFont } from '@/theme/textScale';

import { Button } from './Button';
import { fieldBox, FieldFrame } from './FieldFrame';
import { Icon } from './Icon';
import { Text } from './Text';

export interface FieldProps extends Omit<TextInputProps, 'style' | 'onFocus'> {
  ref?: Ref<TextInput>;
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  error?: string;
  numeric?: boolean;
  /** A search box: the label shows as its placeholder. */
  search?: boolean;
  /** Keeps the label for screen readers. */
  hideLabel?: boolean;
  suffix?: string;
}

export function Field({ label, error, numeric, search, hideLabel = search, suffix, ...input }: FieldProps) {
  const { t } = useTranslation();
  const [focused, setFocused] = useState(false);
  const clearable = input.value !== '' && !numeric && !input.multiline;
  return (
    <FieldFrame label={hideLabel ? undefined : label} error={error}>
      <View
        style={[
          fieldBox,
          search && styles.search,
          focused && styles.focused,
          error !== undefined && styles.invalid,
        ]}
      >
        {search && <Icon name="magnify" colour="muted" />}
        <TextInput
          aria-label={label}
          placeholder={search ? label : undefined}
          placeholderTextColor={colours.muted}
          inputMode={numeric ? 'decimal' : undefined}
          returnKeyType={input.multiline ? undefined : 'done'}
          autoCorrect={!search}
          maxLength={search ? LIMITS.maxLineLength : undefined}
          selectTextOnFocus={numeric}
          // iOS brings a multiline field above the keyboard only if it grows instead of scrolling.
          scrollEnabled={false}
          {...input}
          onFocus={() => setFocused(true)}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline]}
        />
        {suffix !== undefined && (
          <Text colour="muted" style={styles.suffix}>
            {suffix}
          </Text>
        )}
        {clearable && (
          <Button
            label={t('common.clearNamed', { name: label })}
            icon="close"
            layout="icon"
            variant="plain"
            onPress={() => input.onChangeText('')}
          />
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  search: { paddingLeft: space.l },
  focused: { borderColor: colours.slate },
  invalid: { borderColor: colours.red },
  input: {
    ...scaledFont(typography.input),
    flex: 1,
    minWidth: sizes.touch,
    minHeight: sizes.field - 2,
    paddingHorizontal: space.l,
    color: colours.ink,
    // The box shows the focus, in place of a browser's ring around the text alone.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 2 * sizes.field, paddingVertical: space.l, textAlignVertical: 'top' },
  suffix: { paddingHorizontal: space.m, flexShrink: 0 },
});

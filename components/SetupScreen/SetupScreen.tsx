import { router } from 'expo-router';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { LogoField } from '@/components/SettingsScreen/LogoField';
import { Backdrop } from '@/components/ui/Backdrop';
import { Button } from '@/components/ui/Button';
import { CurrencyField } from '@/components/ui/CurrencyField';
import { FieldPair } from '@/components/ui/FieldPair';
import { FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useRuledForm } from '@/hooks/useRuledForm';
import { editableNumber } from '@/i18n/format';
import { rules } from '@/i18n/rules';
import { saveCompany } from '@/redux/companySlice';
import { useAppDispatch, useAppSelector } from '@/redux/hooks';
import { setPreferences } from '@/redux/preferencesSlice';
import { colours, radii, shadows, sizes, space } from '@/theme';
import { confirmDiscard } from '@/utils/confirmDiscard';

export function SetupScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const company = useAppSelector((state) => state.company);
  const { control, handleSubmit, formState } = useRuledForm(rules.company, {
    ...company,
    defaultMarkupPct: editableNumber(company.defaultMarkupPct),
    defaultTaxPct: editableNumber(company.defaultTaxPct),
  });
  const { isDirty } = formState;

  async function finish() {
    await dispatch(setPreferences({ setupDone: true }));
    router.replace('/');
  }

  const save = handleSubmit(async (fields) => {
    await dispatch(saveCompany(fields));
    await finish();
  });

  async function skip() {
    if (!isDirty || (await confirmDiscard())) await finish();
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <Backdrop />
      <SafeAreaView style={styles.fill}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.page}>
          <View style={styles.panel}>
            <Text variant="display" role="heading">
              {t('settings.setupTitle')}
            </Text>
            <Text colour="slate">{t('settings.setupHint')}</Text>
            <FormField control={control} name="name" label={t('settings.name')} autoCapitalize="words" />
            <FormField
              control={control}
              name="contactText"
              label={t('settings.contactText')}
              placeholder={t('settings.contactHint')}
              autoCorrect={false}
            />
            <FormField
              control={control}
              name="licenceNo"
              label={t('settings.licenceNo')}
              autoCorrect={false}
            />
            <LogoField />
            <Controller
              control={control}
              name="defaultCurrency"
              render={({ field }) => (
                <CurrencyField
                  label={t('settings.defaultCurrency')}
                  value={field.value}
                  onChange={field.onChange}
                />
              )}
            />
            <FieldPair>
              <FormField
                control={control}
                name="defaultMarkupPct"
                label={t('settings.defaultMarkupPct')}
                numeric
              />
              <FormField control={control} name="defaultTaxPct" label={t('settings.defaultTaxPct')} numeric />
            </FieldPair>
            <FormField control={control} name="taxLabel" label={t('settings.taxLabel')} />
            <Notice icon="cellphone-lock">{t('settings.onThisPhone')}</Notice>
            <Button label={t('common.save')} variant="main" onPress={save} style={styles.save} />
            <Button label={t('settings.skip')} variant="plain" onPress={skip} />
          </View>
        </ScrollView>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.l },
  panel: {
    width: '100%',
    maxWidth: 520,
    gap: space.m,
    padding: space.xl,
    borderRadius: radii.panel,
    backgroundColor: colours.white,
    boxShadow: shadows.card,
  },
  save: { minHeight: sizes.field },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { Row } from '@/components/ui/Row';
import { StoredImage } from '@/components/ui/StoredImage';
import { saveCompany } from '@/redux/companySlice';
import { useAppDispatch, useAppSelector } from '@/redux/hooks';
import { pickLogo } from '@/redux/logoThunks';

/** The logo is saved as soon as it is chosen. */
export function LogoField() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const path = useAppSelector((state) => state.company.logoPath);

  async function choose() {
    const logo = await dispatch(pickLogo());
    if (logo) await dispatch(saveCompany({}, logo));
  }

  return (
    <FieldFrame label={t('settings.logo')}>
      <Row wrap>
        {path !== null && (
          <StoredImage path={path} label={t('settings.logo')} fit="contain" style={styles.logo} />
        )}
        <Button label={t('settings.chooseLogo')} icon="image-outline" onPress={choose} />
        {path !== null && (
          <Button
            label={t('settings.removeLogo')}
            icon="delete-outline"
            layout="icon"
            variant="dangerTile"
            onPress={() => dispatch(saveCompany({}, null))}
          />
        )}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ logo: { width: 96, height: 64 } });

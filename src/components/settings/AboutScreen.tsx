import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useOpenUrl } from '../../hooks/settings/useOpenUrl';
import { Icon } from '../ui/Icon';
import { RowCard } from '../ui/layout/Card';
import { ListRow } from '../ui/layout/ListRow';
import { Screen, ScreenContent } from '../ui/layout/Screen';
import { ScreenHeader } from '../ui/layout/ScreenHeader';
import { Section } from '../ui/layout/Section';
import { Rosette } from '../ui/Rosette';
import { Text } from '../ui/Text';
import { ErrorLogSection } from './ErrorLogSection';

const PRIVACY_TOPICS = [
  { id: 'device', icon: 'cellphone-lock' },
  { id: 'photos', icon: 'map-marker-off-outline' },
  { id: 'backup', icon: 'backup-restore' },
  { id: 'purchase', icon: 'storefront-outline' },
] as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const { mutate: openUrl } = useOpenUrl();
  const privacyPolicyUrl: string | undefined = Constants.expoConfig?.extra?.privacyPolicyUrl;
  return (
    <Screen>
      <ScreenHeader title={t('about.title')} />
      <ScreenContent>
        <View style={styles.identity}>
          <Rosette size={112} />
          <Text variant="display">{t('about.name')}</Text>
          <Text variant="callout" color="textSecondary">
            {t('about.version', { version: Constants.expoConfig?.version })}
          </Text>
          <Text color="textSecondary" align="center">
            {t('about.nameOrigin')}
          </Text>
        </View>
        <Section label={t('about.privacyTitle')}>
          <RowCard>
            {PRIVACY_TOPICS.map(({ id, icon }) => (
              <ListRow
                key={id}
                icon={icon}
                label={t(`about.privacy.${id}.title`)}
                description={
                  id === 'backup' && Platform.OS === 'android'
                    ? t('about.privacy.backup.androidMessage')
                    : t(`about.privacy.${id}.message`)
                }
              />
            ))}
            {privacyPolicyUrl ? (
              <ListRow
                icon="shield-lock-outline"
                label={t('about.privacyPolicy')}
                accessory={<Icon name="open-in-new" size={20} color="textSecondary" />}
                onPress={() => openUrl(privacyPolicyUrl)}
              />
            ) : null}
          </RowCard>
        </Section>
        <ErrorLogSection />
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ identity: { alignItems: 'center', gap: 4, padding: 12 } });

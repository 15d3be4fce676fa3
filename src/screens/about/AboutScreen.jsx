import AffiliationNotice from '../../components/AffiliationNotice.jsx';
import AppText from '../../components/AppText.jsx';
import BrandBanner from '../../components/BrandBanner.jsx';
import CardSection from '../../components/CardSection.jsx';
import ListCard from '../../components/ListCard.jsx';
import Screen from '../../components/Screen.jsx';
import SectionTitle from '../../components/SectionTitle.jsx';
import StackHeader from '../../components/StackHeader.jsx';
import { APP_VERSION } from '../../config/version.js';
import { useLocale } from '../../hooks/useLocale.js';

function Section({ name, paragraphs }) {
  const { t } = useLocale();
  return (
    <>
      <SectionTitle title={t(`about.${name}.title`)} />
      <ListCard>
        {paragraphs.map(paragraph => (
          <CardSection key={paragraph}>
            <AppText>{t(`about.${name}.${paragraph}`)}</AppText>
          </CardSection>
        ))}
      </ListCard>
    </>
  );
}

export default function AboutScreen() {
  const { t } = useLocale();
  return (
    <Screen header={<StackHeader title={t('about.title')} />}>
      <BrandBanner
        title={t('common.appName')}
        subtitle={t('about.version', { version: APP_VERSION })}
      />
      <AffiliationNotice />
      <Section
        name="privacy"
        paragraphs={['local', 'search', 'donations', 'installId', 'store']}
      />
      <Section name="terms" paragraphs={['pledges', 'plus', 'alarms']} />
      <Section
        name="credits"
        paragraphs={['unitedKingdom', 'canada', 'unitedStates', 'fonts']}
      />
    </Screen>
  );
}

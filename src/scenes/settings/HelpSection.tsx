import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {LinkRow} from 'components/LinkRow';
import {MenuSection} from 'components/MenuSection';
import {useOpenPublicPage} from 'features/account/useOpenPublicPage';
import {translate} from 'i18n';
import {CreditsSheet} from './CreditsSheet';

export function HelpSection() {
  const navigation = useNavigation();
  const openPublicPage = useOpenPublicPage();
  const [areCreditsVisible, setCreditsVisible] = useState(false);

  return (
    <>
      <MenuSection title={translate('settings.sections.help')}>
        <LinkRow
          icon="message-text-outline"
          label={translate('settings.feedback.title')}
          description={translate('settings.feedback.description')}
          onPress={() => navigation.navigate('Feedback')}
        />
        <LinkRow
          icon="book-open-outline"
          label={translate('account.pages.rules')}
          onPress={() => openPublicPage('rules')}
        />
        <LinkRow
          icon="email-outline"
          label={translate('account.pages.contact')}
          onPress={() => openPublicPage('contact')}
        />
        <LinkRow
          icon="information-outline"
          label={translate('settings.credits.title')}
          onPress={() => setCreditsVisible(true)}
        />
      </MenuSection>
      <CreditsSheet
        isVisible={areCreditsVisible}
        onClose={() => setCreditsVisible(false)}
      />
    </>
  );
}

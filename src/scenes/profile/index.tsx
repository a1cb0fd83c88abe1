import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {IconButton} from 'components/IconButton';
import {Screen} from 'components/Screen';
import {ScreenHeader} from 'components/ScreenHeader';
import {TextButton} from 'components/TextButton';
import {ProfileList} from 'features/members/ProfileList';
import {ActivitySkeleton} from 'features/members/ProfileList/ActivitySkeleton';
import {OfflineBanner} from 'features/query-state/OfflineBanner';
import {QueryFallback} from 'features/query-state/QueryFallback';
import {translate} from 'i18n';
import {AccountMenu} from './AccountMenu';
import {EmptySection} from './EmptySection';
import {SignedInHeader} from './SignedInHeader';
import {SignedOutHeader} from './SignedOutHeader';
import {styles} from './styles';
import {useProfileViewModel} from './useProfileViewModel';

export function ProfileScene() {
  const navigation = useNavigation();
  const viewModel = useProfileViewModel();
  const {member, rows, section} = viewModel;

  return (
    <Screen>
      <ScreenHeader
        title={translate('common.profile')}
        actions={
          <IconButton
            icon="cog-outline"
            label={translate('settings.title')}
            onPress={() => navigation.navigate('Settings')}
          />
        }
      />
      <OfflineBanner detail={translate('profile.offlineDetail')} />
      <ProfileList
        // Returns to the top after sign-in and sign-out.
        key={member?.id}
        rows={rows}
        refresh={viewModel.refresh}
        pagination={viewModel.pagination}
        header={
          member ? (
            <SignedInHeader
              member={member}
              isLoading={viewModel.isLoadingProfile}
              section={section}
              onSectionChange={viewModel.selectSection}
            />
          ) : (
            <SignedOutHeader />
          )
        }
        fallback={
          rows ? (
            <EmptySection section={section} />
          ) : (
            <QueryFallback
              isCompact
              query={viewModel.activityQuery}
              skeleton={<ActivitySkeleton />}
            />
          )
        }
        footer={
          <View style={styles.footer}>
            {viewModel.isTruncated && (
              <TextButton
                label={translate(`profile.showAll.${section}`)}
                onPress={viewModel.expandList}
              />
            )}
            <AccountMenu member={member} />
          </View>
        }
      />
    </Screen>
  );
}

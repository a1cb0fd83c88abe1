import {useState} from 'react';
import {View} from 'react-native';
import {Button} from 'components/Button';
import {selectIsOnline} from 'data/redux/device/slice';
import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {translate} from 'i18n';
import {styles} from './styles';
import {submitDecision, type Decision} from './submitDecision';
import type {ItemProps} from './types';

/** It holds request state, so a recycled row must give it the item's id as its `key`. */
export function DecisionButtons({
  item: {author, targetId, targetType},
  listName,
  onOpenMemberActions,
}: ItemProps) {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const [pendingDecision, setPendingDecision] = useState<Decision | null>(null);

  function getButtonProps(decision: Decision) {
    const isLoading = pendingDecision === decision;
    return {
      label: translate(`moderation.decisions.${decision}.label`),
      isLoading,
      disabled: !isOnline || (pendingDecision !== null && !isLoading),
      style: styles.button,
      onPress: async () => {
        setPendingDecision(decision);
        await dispatch(submitDecision(decision, {targetType, targetId}));
        setPendingDecision(null);
      },
    };
  }

  if (listName === 'hidden') {
    return (
      <View style={styles.row}>
        <Button
          variant="secondary"
          icon="restore"
          {...getButtonProps('restore')}
        />
      </View>
    );
  }
  return (
    <View style={styles.row}>
      <Button variant="secondary" {...getButtonProps('dismiss')} />
      {targetType === 'profile' && author ? (
        <Button
          variant="danger"
          label={translate('moderation.takeAction')}
          disabled={!isOnline}
          style={styles.button}
          onPress={() => onOpenMemberActions(author)}
        />
      ) : (
        <Button
          variant="danger"
          icon="eye-off-outline"
          {...getButtonProps('hide')}
        />
      )}
    </View>
  );
}

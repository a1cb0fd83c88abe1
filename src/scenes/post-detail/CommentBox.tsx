import type {Ref} from 'react';
import {View, type TextInput as NativeTextInput} from 'react-native';
import {FieldError} from 'components/FieldError';
import {Icon} from 'components/Icon';
import {Spinner} from 'components/Spinner';
import {Text} from 'components/Text';
import {TextInput} from 'components/TextInput';
import {Touchable} from 'components/Touchable';
import {selectIsOnline} from 'data/redux/device/slice';
import {useAppSelector} from 'data/redux/hooks';
import {Notice} from 'features/posts/Notice';
import {RulesSheet} from 'features/posts/RulesSheet';
import {translate} from 'i18n';
import {styles} from './styles';
import {useCommentForm} from './useCommentForm';

interface CommentBoxProps {
  postId: string;
  inputRef: Ref<NativeTextInput>;
  onSent: (commentId: string) => void;
}

export function CommentBox({postId, inputRef, onSent}: CommentBoxProps) {
  const form = useCommentForm(postId, onSent);
  const isOnline = useAppSelector(selectIsOnline);
  const canSend = isOnline && form.isValid;

  return (
    <View style={styles.commentBox}>
      {!isOnline && (
        <Notice
          icon="cloud-off-outline"
          color="warning"
          message={translate('community.comments.offline')}
        />
      )}
      <FieldError message={form.errorMessage} />
      <View style={styles.inputRow}>
        <TextInput
          ref={inputRef}
          multiline
          aria-label={translate('community.comments.field')}
          aria-disabled={!isOnline}
          placeholder={translate('community.comments.placeholder')}
          value={form.body}
          readOnly={!isOnline || form.isSending}
          style={[styles.input, !isOnline && styles.disabledInput]}
          onChangeText={form.changeBody}
        />
        <Touchable
          aria-label={translate('community.comments.send')}
          aria-busy={form.isSending}
          disabled={!canSend}
          style={[styles.sendButton, canSend && styles.enabledSendButton]}
          onPress={form.isSending ? undefined : form.sendComment}>
          {form.isSending ? (
            <Spinner color="text" />
          ) : (
            <Icon name="send" size={20} />
          )}
        </Touchable>
      </View>
      {form.counter ? (
        <Text
          variant="caption"
          color={form.isValid ? 'mutedText' : 'primaryText'}>
          {form.counter}
        </Text>
      ) : null}
      <RulesSheet
        isVisible={form.isRulesVisible}
        onClose={form.closeRules}
        onAccepted={form.sendComment}
      />
    </View>
  );
}

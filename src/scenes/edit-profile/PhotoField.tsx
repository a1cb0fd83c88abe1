import {View} from 'react-native';
import {Avatar} from 'components/Avatar';
import {FieldError} from 'components/FieldError';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {TextButton} from 'components/TextButton';
import {Touchable} from 'components/Touchable';
import {translate} from 'i18n';
import {styles} from './styles';

interface PhotoFieldProps {
  name: string;
  photoUrl: string | null;
  error?: string;
  disabled: boolean;
  onPick: () => void;
  onRemove: () => void;
}

export function PhotoField({
  name,
  photoUrl,
  error,
  disabled,
  onPick,
  onRemove,
}: PhotoFieldProps) {
  return (
    <View style={styles.photoField}>
      <Touchable
        disabled={disabled}
        style={styles.photoButton}
        onPress={onPick}>
        <View style={styles.photoRing}>
          <Avatar name={name} imageUrl={photoUrl} size={112} />
          <View style={styles.cameraBadge}>
            <Icon name="camera" size={18} />
          </View>
        </View>
        <Text variant="subheading" color="primaryText">
          {translate(
            photoUrl ? 'account.edit.changePhoto' : 'account.edit.addPhoto',
          )}
        </Text>
      </Touchable>
      {photoUrl ? (
        <TextButton
          label={translate('account.edit.removePhoto')}
          color="mutedText"
          disabled={disabled}
          onPress={onRemove}
        />
      ) : null}
      <FieldError message={error} />
    </View>
  );
}

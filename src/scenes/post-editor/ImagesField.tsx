import {useController} from 'react-hook-form';
import {View} from 'react-native';
import {FieldError} from 'components/FieldError';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {TextButton} from 'components/TextButton';
import {Touchable} from 'components/Touchable';
import {inputLimits} from 'data/api/generated/inputLimits';
import {ImageAttachment} from 'features/media/ImageAttachment';
import {useImagePicker} from 'features/media/useImagePicker';
import {translate} from 'i18n';
import {styles} from './styles';
import type {DraftFieldProps} from './types';

const MAX_IMAGE_COUNT = inputLimits.CreatePostRequest.imageUrls.maxItems;

interface ImagesFieldProps extends DraftFieldProps {
  progressByFileName: Record<string, number | undefined>;
  onRetry: () => void;
}

export function ImagesField({
  control,
  isReadOnly,
  progressByFileName,
  onRetry,
}: ImagesFieldProps) {
  const {pickImages, getImageUri, deleteImages} = useImagePicker();
  const attached = useController({control, name: 'imageUrls'});
  const picked = useController({control, name: 'pickedImages'});
  const uploadError = picked.fieldState.error?.message;

  const images = [
    ...attached.field.value.map(url => ({
      id: url,
      url,
      onRemove: () =>
        attached.field.onChange(
          attached.field.value.filter(other => other !== url),
        ),
    })),
    ...picked.field.value.map(image => ({
      id: image.fileName,
      url: getImageUri(image),
      progress: progressByFileName[image.fileName],
      onRemove() {
        picked.field.onChange(
          picked.field.value.filter(other => other !== image),
        );
        deleteImages([image]);
      },
    })),
  ];

  async function addImages() {
    const newImages = await pickImages(MAX_IMAGE_COUNT - images.length);
    picked.field.onChange([...picked.field.value, ...newImages]);
  }

  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <Text variant="label" color="bodyText">
          {translate('community.editor.photos')}
        </Text>
        <Text variant="caption" color="mutedText">
          {translate('community.editor.photoCount', {
            number: images.length,
            total: MAX_IMAGE_COUNT,
          })}
        </Text>
      </View>
      <FieldError message={attached.fieldState.error?.message} />
      {uploadError ? (
        <View style={styles.uploadError}>
          <View style={styles.uploadErrorText}>
            <FieldError message={uploadError} />
          </View>
          <TextButton
            label={translate('common.retry')}
            color="text"
            onPress={onRetry}
          />
        </View>
      ) : null}
      <View style={styles.images}>
        {images.map(({id, onRemove, ...image}, index) => (
          <ImageAttachment
            key={id}
            removeLabel={translate('community.editor.removePhoto', {
              number: index + 1,
            })}
            style={styles.imageTile}
            onRemove={() => !isReadOnly && onRemove()}
            {...image}
          />
        ))}
        {images.length < MAX_IMAGE_COUNT && (
          <Touchable
            aria-label={translate('community.editor.addPhotos')}
            disabled={isReadOnly}
            style={[styles.imageTile, styles.addImageTile]}
            onPress={addImages}>
            <Icon name="image-plus-outline" size={26} color="bodyText" />
          </Touchable>
        )}
      </View>
    </View>
  );
}

import {skipToken} from '@reduxjs/toolkit/query';
import {useController} from 'react-hook-form';
import {View} from 'react-native';
import {FieldError} from 'components/FieldError';
import {IconButton} from 'components/IconButton';
import {useGetArticleQuery} from 'data/api/feedApi';
import {LinkedArticle} from 'features/posts/LinkedArticle';
import {translate} from 'i18n';
import {styles} from './styles';
import type {DraftFieldProps} from './types';

/** Renders nothing for a draft without a linked article. */
export function LinkedArticleField({control, isReadOnly}: DraftFieldProps) {
  const {field, fieldState} = useController({control, name: 'linkedArticleId'});
  const articleId = field.value;
  const {currentData: article} = useGetArticleQuery(
    articleId ? {articleId} : skipToken,
  );

  return articleId ? (
    <View style={styles.field}>
      <LinkedArticle
        articleId={articleId}
        article={article}
        trailing={
          <IconButton
            icon="close"
            size={20}
            color="mutedText"
            label={translate('community.editor.removeArticle')}
            disabled={isReadOnly}
            onPress={() => field.onChange(null)}
          />
        }
      />
      <FieldError message={fieldState.error?.message} />
    </View>
  ) : null;
}

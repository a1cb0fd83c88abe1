import type {Control} from 'react-hook-form';
import type {PostDraft} from 'data/redux/drafts/postDraft';

export interface DraftFieldProps {
  control: Control<PostDraft>;
  /** True while the draft is sent, when a change would be lost. */
  isReadOnly: boolean;
}

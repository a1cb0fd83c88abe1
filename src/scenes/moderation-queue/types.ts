import type {ModeratedMember, ModerationItem} from 'data/api/generated/client';
import type {ModerationListName} from 'data/api/moderationApi';

export interface ItemProps {
  item: ModerationItem;
  listName: ModerationListName;
  onOpenMemberActions: (member: ModeratedMember) => void;
}

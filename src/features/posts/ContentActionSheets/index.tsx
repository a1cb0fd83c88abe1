import {ConfirmSheet} from 'components/ConfirmSheet';
import {Sheet} from 'components/Sheet';
import {translate} from 'i18n';
import {ReportSheet} from '../ReportSheet';
import type {ContentActions} from '../useContentActions';
import {ActionMenu} from './ActionMenu';
import {useContentRemoval} from './useContentRemoval';

interface ContentActionSheetsProps {
  actions: ContentActions;
  /** Called after a post is deleted or hidden, or its author is blocked from its menu. */
  onPostRemoved?: () => void;
}

/** The menu of a post or comment, and the sheets that it leads to. Render it once in a scene. */
export function ContentActionSheets({
  actions: {target, openSheet, setOpenSheet},
  onPostRemoved,
}: ContentActionSheetsProps) {
  const closeSheet = () => setOpenSheet(null);
  const onRemoved = target?.type === 'post' ? onPostRemoved : undefined;
  const removal = useContentRemoval({onSettled: closeSheet, onRemoved});

  if (!target) {
    return null;
  }
  return (
    <>
      <Sheet
        label={translate('community.actions.label')}
        isVisible={openSheet === 'menu'}
        onClose={closeSheet}>
        <ActionMenu
          target={target}
          setOpenSheet={setOpenSheet}
          onAuthorBlocked={onRemoved}
        />
      </Sheet>
      <ReportSheet
        targetType={target.type}
        targetId={target.item.id}
        isVisible={openSheet === 'report'}
        onClose={closeSheet}
      />
      <ConfirmSheet
        title={translate(`community.actions.${target.type}.deleteTitle`)}
        message={translate(`community.actions.${target.type}.deleteMessage`)}
        confirmLabel={translate('community.actions.confirmDelete')}
        isVisible={openSheet === 'delete'}
        isLoading={removal.isRemoving}
        onConfirm={() => removal.deleteContent(target)}
        onClose={closeSheet}
      />
      <ConfirmSheet
        title={translate(`community.actions.${target.type}.hideTitle`)}
        message={translate('community.actions.hideMessage')}
        confirmLabel={translate('community.actions.confirmHide')}
        isVisible={openSheet === 'hide'}
        isLoading={removal.isRemoving}
        onConfirm={() => removal.hideContent(target)}
        onClose={closeSheet}
      />
    </>
  );
}

import {Sheet, type SheetProps} from 'components/Sheet';
import type {TargetRequest} from 'data/api/generated/client';
import {translate} from 'i18n';
import {ReportForm} from './ReportForm';

type ReportSheetProps = TargetRequest &
  Pick<SheetProps, 'isVisible' | 'onClose'>;

/** Reports a post, comment or profile. The caller requires sign-in before opening it. */
export function ReportSheet({isVisible, onClose, ...target}: ReportSheetProps) {
  const title = translate(`community.report.titles.${target.targetType}`);
  return (
    <Sheet label={title} isVisible={isVisible} onClose={onClose}>
      <ReportForm title={title} target={target} onClose={onClose} />
    </Sheet>
  );
}

import type {FlashListProps, ListRenderItem} from '@shopify/flash-list';
import {useCallback, useState} from 'react';
import {PagedList} from 'components/PagedList';
import {useTabReselect} from 'features/tabs/useTabReselect';
import {TopicActionsSheet} from 'features/topics/TopicActionsSheet';
import type {PaginationState, RefreshState} from 'types/list';
import type {TopicSummary} from 'types/topic';
import {ListRow} from './ListRow';
import type {Row} from './rows';
import {styles} from './styles';

interface RowListProps extends Omit<FlashListProps<Row>, 'renderItem'> {
  refresh?: RefreshState;
  pagination?: PaginationState;
  hasMoreButtons?: boolean;
}

function getRowKey(row: Row): string {
  return `${row.kind}:${row.id}`;
}

function getRowKind(row: Row): string {
  return row.kind;
}

/** The list of one section, with the sheet behind its "more" buttons. */
export function RowList({hasMoreButtons = true, ...props}: RowListProps) {
  const listRef = useTabReselect<Row>(() => props.refresh?.onRefresh());
  // The topic outlives `isSheetVisible`, so that the sheet keeps its content while it closes.
  const [sheetTopic, setSheetTopic] = useState<TopicSummary>();
  const [isSheetVisible, setSheetVisible] = useState(false);

  const openSheet = useCallback((topic: TopicSummary) => {
    setSheetTopic(topic);
    setSheetVisible(true);
  }, []);
  const renderRow = useCallback<ListRenderItem<Row>>(
    ({item}) => (
      <ListRow
        row={item}
        onOpenActions={hasMoreButtons ? openSheet : undefined}
      />
    ),
    [hasMoreButtons, openSheet],
  );

  return (
    <>
      <PagedList
        ref={listRef}
        keyExtractor={getRowKey}
        getItemType={getRowKind}
        renderItem={renderRow}
        contentContainerStyle={styles.listContent}
        {...props}
      />
      {sheetTopic && (
        <TopicActionsSheet
          topic={sheetTopic}
          isVisible={isSheetVisible}
          onClose={() => setSheetVisible(false)}
        />
      )}
    </>
  );
}

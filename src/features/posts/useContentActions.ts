import {useCallback, useState} from 'react';
import type {Comment, Post} from 'data/api/generated/client';

export type ContentTarget =
  {type: 'post'; item: Post} | {type: 'comment'; item: Comment};

type SheetName = 'menu' | 'report' | 'delete' | 'hide';

export interface ContentActions {
  /** It outlives `openSheet`, so that a closing sheet keeps its content. */
  target: ContentTarget | null;
  openSheet: SheetName | null;
  setOpenSheet: (name: SheetName | null) => void;
  openPostActions: (post: Post) => void;
  openCommentActions: (comment: Comment) => void;
}

/** The state of a scene's `ContentActionSheets`. Its functions are stable, for memoized rows. */
export function useContentActions(): ContentActions {
  const [target, setTarget] = useState<ContentTarget | null>(null);
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);

  const openPostActions = useCallback((item: Post) => {
    setTarget({type: 'post', item});
    setOpenSheet('menu');
  }, []);
  const openCommentActions = useCallback((item: Comment) => {
    setTarget({type: 'comment', item});
    setOpenSheet('menu');
  }, []);

  return {target, openSheet, setOpenSheet, openPostActions, openCommentActions};
}

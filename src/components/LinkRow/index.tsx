import {Icon} from 'components/Icon';
import {MenuRow, type MenuRowProps} from 'components/MenuRow';

/** A row that opens another scene or a sheet. */
export function LinkRow({trailing, ...props}: MenuRowProps) {
  return (
    <MenuRow
      trailing={
        <>
          {trailing}
          <Icon name="chevron-right" size={22} color="mutedText" />
        </>
      }
      {...props}
    />
  );
}

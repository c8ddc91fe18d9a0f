import type {ReactElement} from 'react';
import {ScrollView} from 'react-native';
import type {IconName} from '../Icon';
import {ListRow} from '../ListRow';
import {SelectionMark} from '../SelectionMark';
import {Sheet} from './Sheet';
import {useCloseAndRun} from './useCloseAndRun';

export interface MenuItem {
  label: string;
  detail?: string;
  icon?: IconName;
  isDestructive?: boolean;
  /** Set on every item of a single choice, and omitted on an action. */
  isSelected?: boolean;
  /** Called after the sheet has closed, so it may open another screen. */
  onPress(): void;
}

interface Props {
  title: string;
  items: MenuItem[];
}

export function MenuSheet({title, items}: Props): ReactElement {
  const closeAndRun = useCloseAndRun();
  return (
    <Sheet title={title}>
      <ScrollView>
        {items.map((item, index) => (
          <ListRow
            key={index}
            title={item.label}
            subtitle={item.detail}
            icon={item.icon}
            isDestructive={item.isDestructive}
            role={item.isSelected === undefined ? 'button' : 'radio'}
            aria-checked={item.isSelected}
            trailing={
              item.isSelected === undefined ? null : (
                <SelectionMark isSelected={item.isSelected} />
              )
            }
            onPress={() => closeAndRun(item.onPress)}
          />
        ))}
      </ScrollView>
    </Sheet>
  );
}

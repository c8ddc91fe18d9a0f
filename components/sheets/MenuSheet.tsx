import {type ReactElement, useRef} from 'react';
import {ScrollView} from 'react-native';
import {useNavigation} from '../../helpers/navigation';
import type {IconName} from '../Icon';
import {ListRow} from '../ListRow';
import {SelectionMark} from '../SelectionMark';
import {Sheet} from './Sheet';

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
  const navigation = useNavigation();
  const hasChosenRef = useRef(false);

  async function chooseItem(item: MenuItem): Promise<void> {
    if (!hasChosenRef.current) {
      hasChosenRef.current = true;
      await navigation.close();
      item.onPress();
    }
  }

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
            onPress={() => chooseItem(item)}
          />
        ))}
      </ScrollView>
    </Sheet>
  );
}

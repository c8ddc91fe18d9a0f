import {IconFill, IconOutline} from '@ant-design/icons-react-native';
import type {JSX} from 'react';
import type {Tab} from '../../../services/navigation';

const GLYPH_NAMES = {
  home: 'home',
  documents: 'idcard',
  hunts: 'calendar',
  map: 'compass',
  settings: 'setting',
} as const;

interface TabBarProps {
  tabs: Tab[];
  selectedName: string | null;
  onSelect(name: string): void;
}

export function TabBar({
  tabs,
  selectedName,
  onSelect,
}: TabBarProps): JSX.Element {
  return (
    <div className="tab-bar" role="tablist">
      {tabs.map(({name, label, icon}) => {
        const isSelected = name === selectedName;
        const iconProps = {name: GLYPH_NAMES[icon], size: 26, color: 'inherit'};
        return (
          <button
            key={name}
            role="tab"
            aria-selected={isSelected}
            onClick={() => onSelect(name)}>
            <span aria-hidden>
              {isSelected ? (
                <IconFill {...iconProps} />
              ) : (
                <IconOutline {...iconProps} />
              )}
            </span>
            {label}
          </button>
        );
      })}
    </div>
  );
}

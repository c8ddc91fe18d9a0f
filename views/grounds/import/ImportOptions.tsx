import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../../components/Card';
import {HeaderAction} from '../../../components/Header';
import {SectionTitle} from '../../../components/SectionTitle';
import {SwitchRow} from '../../../components/SwitchRow';
import {
  type GroundGeometry,
  MAX_NAME_LENGTH,
} from '../../../domain/grounds/ground';
import type {
  ImportChoice,
  ImportPreview,
} from '../../../domain/grounds/groundImport';
import {importMessages as messages} from '../messages';

interface Props {
  current: GroundGeometry;
  preview: ImportPreview;
  choice: ImportChoice;
  onChange(changes: Partial<ImportChoice>): void;
}

/** The switches, and the heading of the boundary list that follows them. */
export function ImportOptions({
  current,
  preview: {candidates, stands},
  choice,
  onChange,
}: Props): ReactElement {
  const {formatMessage} = useIntl();
  const hasLongName = stands.some(
    ({name}) => name !== null && name.length > MAX_NAME_LENGTH,
  );
  const hasSelectedAll = choice.candidateIndexes.size === candidates.length;
  const describeOutcome = (isKept: boolean): string =>
    formatMessage(isKept ? messages.added : messages.replaced);

  return (
    <>
      <Card>
        {stands.length > 0 && (
          <SwitchRow
            title={formatMessage(messages.includeStands, {
              count: stands.length,
            })}
            subtitle={
              hasLongName
                ? formatMessage(messages.shortenedNames, {max: MAX_NAME_LENGTH})
                : undefined
            }
            isOn={choice.includesStands}
            onChange={includesStands => onChange({includesStands})}
          />
        )}
        {choice.includesStands && current.stands.length > 0 && (
          <SwitchRow
            title={formatMessage(messages.keepStands)}
            subtitle={describeOutcome(choice.keepsStands)}
            isOn={choice.keepsStands}
            onChange={keepsStands => onChange({keepsStands})}
          />
        )}
        {candidates.length > 0 && current.boundary && (
          <SwitchRow
            title={formatMessage(messages.keepBoundary)}
            subtitle={describeOutcome(choice.keepsBoundary)}
            isOn={choice.keepsBoundary}
            onChange={keepsBoundary => onChange({keepsBoundary})}
          />
        )}
      </Card>
      {candidates.length > 0 && (
        <View style={styles.heading}>
          <SectionTitle style={styles.title}>
            {formatMessage(messages.candidateSection, {
              count: candidates.length,
            })}
          </SectionTitle>
          {candidates.length > 1 && (
            <HeaderAction
              label={formatMessage(
                hasSelectedAll ? messages.selectNone : messages.selectAll,
              )}
              onPress={() =>
                onChange({
                  candidateIndexes: new Set(
                    hasSelectedAll ? [] : candidates.keys(),
                  ),
                })
              }
            />
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: {minHeight: 28, flexDirection: 'row', alignItems: 'center'},
  title: {flex: 1, marginTop: 0},
});

import {createSelector} from '@reduxjs/toolkit';
import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Header} from '../../components/Header';
import {RecordsGate} from '../../components/RecordsGate';
import {Screen} from '../../components/Screen';
import {getMapSubject} from '../../domain/geo/mapSubject';
import {selectGrounds} from '../../store/grounds';
import {useAppSelector} from '../../store/hooks';
import {selectHunts} from '../../store/hunts';
import {selectMapFocus} from '../../store/mapFocus';
import type {RootState} from '../../store/store';
import {selectToday} from '../../store/time';
import {messages} from './messages';
import {SubjectMap} from './SubjectMap';
import {useGroundPicker} from './useGroundPicker';

const selectSubject = createSelector(
  [
    selectGrounds,
    selectHunts,
    selectToday,
    (state: RootState) => selectMapFocus(state).focus,
  ],
  getMapSubject,
);

export function GroundMap(): ReactElement {
  const {formatMessage} = useIntl();
  const subject = useAppSelector(selectSubject);
  const {requestCount} = useAppSelector(selectMapFocus);
  const {openPicker, addGround} = useGroundPicker(subject?.ground ?? null);

  if (subject) {
    const {ground, hunt} = subject;
    const key = [requestCount, ground?.id, ground?.updatedAt, hunt?.id].join();
    return (
      <SubjectMap key={key} subject={subject} onChooseGround={openPicker} />
    );
  }
  return (
    <Screen
      header={<Header variant="tab" title={formatMessage(messages.title)} />}>
      <RecordsGate kinds={['ground', 'hunt']}>
        <EmptyState
          icon="compass"
          title={formatMessage(messages.noGroundTitle)}
          message={formatMessage(messages.noGroundMessage)}>
          <Button
            icon="plus"
            label={formatMessage(messages.addGround)}
            onPress={addGround}
          />
        </EmptyState>
      </RecordsGate>
    </Screen>
  );
}

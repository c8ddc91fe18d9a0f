import {type ReactElement, useEffect} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';
import {useBackHandler, useNavigation} from '../../helpers/navigation';
import {ThemeContext} from '../../helpers/styles';
import {lightTheme} from '../../helpers/theme';
import {selectDocuments} from '../../store/documents';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {authorizeInspectionExit, setInspectionOpen} from '../../store/lock';
import {documentListScreen} from '../documents/screens';
import {DocumentCarousel} from './DocumentCarousel';
import {messages} from './messages';
import {useInspectionDisplay} from './useInspectionDisplay';

export function Inspection(): ReactElement {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const documents = useAppSelector(selectDocuments);
  useInspectionDisplay();

  useEffect(() => {
    dispatch(setInspectionOpen(true));
    return () => {
      dispatch(setInspectionOpen(false));
    };
  }, [dispatch]);

  async function leaveInspection(navigate: () => Promise<void>): Promise<void> {
    if (await dispatch(authorizeInspectionExit())) {
      await navigate();
    }
  }

  const closeInspection = (): Promise<void> =>
    leaveInspection(navigation.close);
  useBackHandler(closeInspection);

  return (
    <ThemeContext value={lightTheme}>
      {documents.length > 0 ? (
        <DocumentCarousel documents={documents} onClose={closeInspection} />
      ) : (
        <Screen
          header={
            <Header
              variant="close"
              title={formatMessage(messages.title)}
              onLeave={closeInspection}
            />
          }>
          <EmptyState
            icon="safety"
            title={formatMessage(messages.emptyTitle)}
            message={formatMessage(messages.emptyMessage)}>
            <Button
              label={formatMessage(messages.goToDocuments)}
              onPress={() =>
                leaveInspection(() => navigation.selectTab(documentListScreen))
              }
            />
          </EmptyState>
        </Screen>
      )}
    </ThemeContext>
  );
}

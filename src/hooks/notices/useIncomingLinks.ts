import { CommonActions, useNavigation } from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { parseLink } from '../../../domain/links';
import { placeOf } from '../../navigation/destinations';
import { pendingLinkChanged } from '../../store/session';
import { clearToasts, queueToast, showToast } from '../../utils/toast';
import { useAppSelector, useRuntime } from '../useRuntime';

/** The one place where a tapped push or a `kunang://` link becomes a screen. */
export const useIncomingLinks = (): void => {
  const { t } = useTranslation();
  const { store, push } = useRuntime();
  const navigation = useNavigation();
  const link = useAppSelector(state => state.session.pendingLink);

  useEffect(() => {
    if (link === null) {
      return;
    }
    // A tick later: straight after signing in, the navigator is still changing its screens.
    const timer = setTimeout(() => {
      store.dispatch(pendingLinkChanged(null));
      const destination = parseLink(link);
      if (!destination) {
        showToast({
          icon: 'link',
          tone: 'info',
          title: t('notices.unknownLink'),
          text: t('notices.unknownLinkText'),
        });
        return;
      }
      const { tab, screen } = placeOf(destination);
      const routes = [
        { name: 'Tabs', params: { screen: tab } },
        ...(screen ? [screen] : []),
      ];
      navigation.dispatch(
        CommonActions.reset({ index: routes.length - 1, routes }),
      );
    }, 0);
    return () => clearTimeout(timer);
  }, [link, navigation, store, t]);

  useEffect(() => {
    return push?.onMessage(({ title, body, link: url }) => {
      const destination = parseLink(url);
      const onScreen = navigation.getState()?.routes.at(-1);
      if (
        destination?.to !== 'tickets' ||
        !isEqual(onScreen?.params, { ticketId: destination.id })
      ) {
        queueToast({
          icon: 'bell',
          tone: 'accent',
          title,
          text: body,
          onPress: () => store.dispatch(pendingLinkChanged(url)),
        });
      }
    });
  }, [push, navigation, store]);

  // A banner must not outlast its subscriber's sign-out.
  useEffect(() => clearToasts, []);
};

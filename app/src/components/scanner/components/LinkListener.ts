import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../../../providers/ServicesContext';
import type { LinkHandler } from '../../../services/LinkHandler';
import { resolveCode } from '../utils/resolveCode';

/** A sign-out mounts LinkListener again, while a LinkHandler lasts for the whole launch. */
const handlersWithOpenedLaunchUrl = new WeakSet<LinkHandler>();

/** Opens the confirmation screen of a printed code that the system camera read. Every other link is ignored. */
export function LinkListener(): null {
  const { linkHandler } = useServices();
  const navigation = useNavigation();

  const openLink = useEffectEvent((url: string) => {
    const destination = resolveCode(url);
    if ('rejection' in destination) {
      return;
    }
    const currentRoute = navigation.getState()?.routes.at(-1);
    const isOpen =
      currentRoute?.name === destination.name &&
      JSON.stringify(currentRoute.params) ===
        JSON.stringify(destination.params);
    // Replacing a repeated link's screen requests its data again, because the stall can hold another car by now.
    const openScreen = isOpen ? StackActions.replace : StackActions.push;
    navigation.dispatch(openScreen(destination.name, destination.params));
  });

  useEffect(() => {
    if (!handlersWithOpenedLaunchUrl.has(linkHandler)) {
      handlersWithOpenedLaunchUrl.add(linkHandler);
      void linkHandler.getLaunchUrl().then((url) => url && openLink(url));
    }
    return linkHandler.subscribe((url) => openLink(url));
  }, [linkHandler]);
  return null;
}

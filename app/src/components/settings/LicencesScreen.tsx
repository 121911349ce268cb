import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import { spacing } from '../../theme';
import {
  AppText,
  Dialog,
  ListGroup,
  ListGroupItem,
  ListRow,
  Screen,
  screenContentStyle,
  Section,
} from '../common';
import {
  DATA_NOTICES,
  FONT_NOTICE,
  PACKAGE_NOTICES,
  type LicenceNotice,
} from './utils/licenceNotices';

export function LicencesScreen(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [openedNotice, setOpenedNotice] = useState<LicenceNotice | null>(null);

  function renderRow(notice: LicenceNotice, description?: string): ReactNode {
    return (
      <ListRow
        key={notice.name}
        title={notice.name}
        subtitle={formatter.joinParts(description, notice.licenceName)}
        onPress={() => setOpenedNotice(notice)}
      />
    );
  }

  const header = (
    <View style={styles.header}>
      <Section title={t('settings.licences.data')}>
        <ListGroup>
          {DATA_NOTICES.map((notice) =>
            renderRow(
              { ...notice, text: t('settings.licences.dataNotice', notice) },
              t(`settings.licences.contents.${notice.content}`)
            )
          )}
        </ListGroup>
      </Section>
      <Section title={t('settings.licences.font')}>
        <ListGroup>{renderRow(FONT_NOTICE)}</ListGroup>
      </Section>
      <Section title={t('settings.licences.software')} />
    </View>
  );

  return (
    <Screen title={t('settings.licences.title')} isScrollable={false}>
      <FlatList
        data={PACKAGE_NOTICES}
        contentContainerStyle={screenContentStyle}
        ListHeaderComponent={header}
        renderItem={({ item, index }) => (
          <ListGroupItem index={index} itemCount={PACKAGE_NOTICES.length}>
            {renderRow(item)}
          </ListGroupItem>
        )}
      />
      {openedNotice && (
        <Dialog title={openedNotice.name} onClose={() => setOpenedNotice(null)}>
          <AppText variant="small" color="textSecondary" selectable>
            {openedNotice.text}
          </AppText>
        </Dialog>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, marginBottom: spacing.sm },
});

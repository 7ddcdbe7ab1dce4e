import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { unreadableWarning } from '../../common/format/unreadable';
import { pageToAskAbout } from '../../common/model/page';
import { KINDS } from '../../common/model/kinds';
import { strings } from '../../common/strings';
import { radius, space } from '../../common/theme';
import { themed } from '../../common/theme/themed';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Check, Plus } from '../../components/icons';
import { THUMBNAIL } from '../../components/PagePicture';
import { Spinner } from '../../components/Spinner';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useBreakpoints } from '../../components/useBreakpoints';
import { useTextScale } from '../../components/useTextScale';
import type { DraftParams } from '../routes';
import { DraftPages, useStoredPages } from '../shared/DraftPages';
import { useServices } from '../shared/services';
import { useReadOnChange } from '../shared/useReadOnChange';
import { useStorageAlert } from '../shared/useStorageAlert';

/** That of "Confirm all" with its caption, in text of the normal size. */
const STATUS_HEIGHT = 56;

interface Props {
  draft: DraftParams;
  hasSuggestions: boolean;
  onShow(index: number): void;
  onAdd(): void;
}

/** The page strip, with recognition's status beside it, where a change of status moves no field. */
export const PagesBar = memo(function PagesBar(props: Props): ReactNode {
  const { draft, hasSuggestions, onShow, onAdd } = props;
  const styles = useStyles();
  const { drafts, recognition } = useServices();
  const words = strings().details;
  const alertIfFails = useStorageAlert();
  const textScale = useTextScale();
  const { largeText } = useBreakpoints();
  const isRead = KINDS[draft.kind].reads !== null;
  const stored = useStoredPages(draft.id);
  const unreadableIndex = pageToAskAbout(stored);
  const flaw = stored[unreadableIndex]?.unreadable?.flaw;
  const reading = useStore(recognition.running, (ids) => isRead && ids.includes(draft.id));

  useReadOnChange(draft.id, recognition.run);

  // Under large text the status has a line of its own, which is kept free for it.
  const ownLine = largeText && isRead && [styles.line, { minHeight: STATUS_HEIGHT * textScale }];

  return (
    <View style={styles.bar}>
      <View style={[styles.pages, { flexBasis: 2 * THUMBNAIL.width * textScale }]}>
        <DraftPages draft={draft} onShow={onShow}>
          <Tappable aria-label={words.addPage} onPress={() => onAdd()} style={styles.add}>
            <Icon glyph={Plus} color="accent" />
          </Tappable>
        </DraftPages>
      </View>
      <View aria-live="polite" style={[styles.status, ownLine]}>
        {flaw && !hasSuggestions ? (
          <Text
            variant="caption"
            color="waiting"
            style={{ maxWidth: 2.5 * THUMBNAIL.width * textScale }}
          >
            {unreadableWarning(draft.kind, flaw, unreadableIndex + 1).title}
          </Text>
        ) : reading ? (
          <>
            <Spinner />
            <Text variant="secondary" color="secondary">
              {words.reading}
            </Text>
          </>
        ) : (
          hasSuggestions && (
            <View style={styles.confirm}>
              <Text variant="caption" color="waiting" centered>
                {words.checkRead}
              </Text>
              <Button
                label={words.confirmAll}
                glyph={Check}
                look="secondary"
                compact
                onPress={() => void alertIfFails(drafts.confirmSuggestions(draft.id))}
              />
            </View>
          )
        )}
      </View>
    </View>
  );
});

const useStyles = themed((colors) => ({
  bar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.s },
  pages: { flexGrow: 1, flexShrink: 1 },
  status: { flexDirection: 'row', alignItems: 'center', gap: space.s, maxWidth: '100%' },
  line: { width: '100%' },
  confirm: { flexShrink: 1, gap: space.xs },
  add: {
    ...THUMBNAIL,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.small,
    backgroundColor: colors.accentTint,
  },
}));

import type { ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View, type ScrollViewInstance } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { strings } from '../common/strings';
import { size, space } from '../common/theme';
import { themed } from '../common/theme/themed';
import { IconButton } from './IconButton';
import { ChevronLeft, X } from './icons';
import { Text } from './Text';
import { useBreakpoints } from './useBreakpoints';

interface Props {
  /** Leave out where the content carries its own heading. */
  title?: string;
  onBack?(): void;
  /** In place of `onBack`, for a screen that lies over another. */
  onClose?(): void;
  /** At the end of the title bar. */
  tools?: ReactNode;
  /** Stays at the bottom, within reach of the thumb and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Under large text it may outgrow the screen, and then scrolls. */
function Footer({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { largeText } = useBreakpoints();
  const buttons = <View style={[styles.column, styles.buttons]}>{children}</View>;
  if (!largeText) return <View style={styles.footer}>{buttons}</View>;
  return (
    <ScrollView keyboardShouldPersistTaps="handled" style={[styles.footer, styles.limited]}>
      {buttons}
    </ScrollView>
  );
}

/** The frame of every screen. It keeps clear of the notch, the home bar and the keyboard. */
export function Screen({ title, onBack, onClose, tools, footer, children }: Props): ReactNode {
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const { largeText } = useBreakpoints();
  const safe = { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left };
  return (
    <View style={[styles.screen, safe]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {title !== undefined && (
          <View
            // A browser's snackbar keeps clear of the exit by this id.
            testID={(onBack ?? onClose) && 'bar-with-exit'}
            style={[styles.column, styles.bar, (onBack ?? onClose) && styles.barWithExit]}
          >
            {onBack && <IconButton glyph={ChevronLeft} label={strings().back} onPress={onBack} />}
            {onClose && <IconButton glyph={X} label={strings().close} onPress={onClose} />}
            <Text
              heading={1}
              variant={largeText ? 'label' : 'title'}
              numberOfLines={2}
              style={styles.fill}
            >
              {title}
            </Text>
            {tools}
          </View>
        )}
        <View style={styles.fill}>{children}</View>
        {footer ? <Footer>{footer}</Footer> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

interface ContentProps {
  ref?: Ref<ScrollViewInstance>;
  children: ReactNode;
}

/** A scrolling column, centred on a tablet. A tap on a button works with the keyboard open. */
export function Content({ ref, children }: ContentProps): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      ref={ref}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.column, styles.content]}
    >
      {children}
    </ScrollView>
  );
}

/** Holds its children to the width of `Content`, for what does its own scrolling or none. */
export function Column({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return <View style={[styles.column, styles.inset]}>{children}</View>;
}

/** Holds the fields of a sign-in. Password managers look for a form. */
export function Form({ children }: { children: ReactNode }): ReactNode {
  return (
    <View role="form" style={useStyles().form}>
      {children}
    </View>
  );
}

const useStyles = themed((colors) => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  fill: { flex: 1 },
  column: { alignSelf: 'center', width: '100%', maxWidth: size.content },
  inset: { paddingHorizontal: space.l },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.row,
    paddingLeft: space.l,
    paddingRight: space.s,
  },
  barWithExit: { paddingLeft: 0 },
  content: { flexGrow: 1, gap: space.l, padding: space.l, paddingTop: space.xs },
  form: { gap: space.l },
  footer: { borderTopWidth: 1, borderColor: colors.fill },
  limited: { flexGrow: 0, maxHeight: '70%' },
  buttons: { gap: space.s, paddingHorizontal: space.l, paddingVertical: space.m },
}));

import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { goBack } from '@/lib/goBack';
import { Header } from './Header';
import { IconButton } from './IconButton';
import { OfflineBanner } from './OfflineBanner';
import { ScrollBody } from './ScrollBody';

/**
 * The frame of every screen: safe areas, header, offline banner, body and a footer that rides on the
 * keyboard. `back` is the address behind it. `inTabs` leaves the bottom edge to the tab bar, and
 * `scroll={false}` leaves scrolling to a list.
 */
export function Screen({
	title,
	back,
	left,
	right,
	footer,
	inTabs,
	scroll = true,
	className,
	children,
}) {
	const insets = useSafeAreaInsets();
	const bottom = inTabs ? 0 : insets.bottom;
	const backButton = back && (
		<IconButton icon="chevron-back" label="Atrás" onPress={() => goBack(back)} />
	);
	return (
		<View
			className="flex-1 items-center bg-background"
			style={{ paddingTop: insets.top, paddingBottom: bottom }}
		>
			<View className="w-full max-w-xl flex-1">
				{title && <Header title={title} left={left ?? backButton} right={right} />}
				<OfflineBanner />
				{scroll ? <ScrollBody className={className}>{children}</ScrollBody> : children}
				{footer && (
					<KeyboardStickyView offset={{ opened: bottom }}>
						<View className="gap-2 border-t border-raised bg-background px-4 py-3">{footer}</View>
					</KeyboardStickyView>
				)}
			</View>
		</View>
	);
}

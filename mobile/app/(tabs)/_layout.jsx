import { Tabs } from 'expo-router/js-tabs';
import { Platform } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { NO_HEADER } from '@/constants/navigation';
import { palette } from '@/constants/palette';
import { useAttentionCount } from '@/hooks/useInbox';
import { usePushTaps } from '@/hooks/usePushTaps';
import { tapFeedback } from '@/lib/tapFeedback';

const TAB_BAR = {
	...NO_HEADER,
	tabBarInactiveTintColor: palette.muted,
	tabBarLabelPosition: 'below-icon',
	tabBarLabelStyle: { fontSize: 11 },
	// The default height clips the labels in a browser.
	tabBarStyle: Platform.select({ web: { height: 56 } }),
};

const tab = (title, icon) => ({
	title,
	tabBarAccessibilityLabel: title,
	tabBarIcon: ({ focused }) => <Icon name={icon} size={24} tone={focused ? 'accent' : 'muted'} />,
});

const badge = (count) =>
	count > 0 && {
		tabBarBadge: count > 99 ? '99+' : count,
		tabBarAccessibilityLabel: `Por atender: ${count}, Mensajes`,
	};

export default function TabsLayout() {
	const attentionCount = useAttentionCount();
	usePushTaps();
	return (
		<Tabs screenOptions={TAB_BAR} screenListeners={{ tabPress: tapFeedback }}>
			<Tabs.Screen name="index" options={tab('Agenda', 'calendar-outline')} />
			<Tabs.Screen
				name="inbox"
				options={{ ...tab('Mensajes', 'chatbubbles-outline'), ...badge(attentionCount) }}
			/>
			<Tabs.Screen name="patients" options={tab('Pacientes', 'people-outline')} />
			<Tabs.Screen name="settings" options={tab('Ajustes', 'settings-outline')} />
		</Tabs>
	);
}

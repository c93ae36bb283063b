import { cva } from 'class-variance-authority';
import { Text as NativeText } from 'react-native';
import { classes } from '@/lib/classes';

const textStyle = cva('text-foreground', {
	variants: {
		variant: {
			display: 'text-[28px] font-bold leading-[34px]',
			title: 'text-xl font-semibold',
			headline: 'text-[17px] font-semibold leading-[22px]',
			body: 'text-base leading-[22px]',
			secondary: 'text-sm text-muted',
			label: 'text-sm font-medium text-muted',
			caption: 'text-[13px] leading-[18px] text-muted',
		},
	},
	defaultVariants: { variant: 'body' },
});

export function Text({ variant, className, ...props }) {
	return <NativeText className={classes(textStyle({ variant }), className)} {...props} />;
}

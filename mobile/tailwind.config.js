const { palette } = require('./constants/palette');

module.exports = {
	content: ['./app/**/*.jsx', './components/**/*.{js,jsx}'],
	presets: [require('nativewind/preset')],
	// With the default, 'media', the web dev server throws "Cannot manually set color scheme".
	darkMode: 'class',
	theme: {
		colors: palette,
		extend: { borderRadius: { lg: '10px' }, maxWidth: { xl: '560px' } },
	},
};

import AppText from '../../../components/display/AppText';

const MAX_LARGE_TITLE_LENGTH = 18;

export default function PanelTitle({ text }) {
  return (
    <AppText
      variant={text.length > MAX_LARGE_TITLE_LENGTH ? 'title' : 'display'}
      accessibilityRole="header"
      accessibilityLiveRegion="polite"
      maxFontSizeMultiplier={1.2}
      numberOfLines={3}
    >
      {text}
    </AppText>
  );
}

import AppText from './AppText.jsx';
import Banner from './Banner.jsx';
import Mark from './Mark.jsx';

export default function BrandBanner({ title, subtitle, style }) {
  return (
    <Banner isCentered style={style}>
      <Mark size={72} />
      <AppText
        role="heading"
        variant="time"
        color="onGradient"
        language="en"
        isCentered
      >
        {title}
      </AppText>
      <AppText color="onGradient" isCentered>
        {subtitle}
      </AppText>
    </Banner>
  );
}

import Txt from '../parts/txt';

export default function HeaderTitle(props) {
  return (
    <Txt
      role="heading"
      face="name"
      lines={1}
      maxFontSizeMultiplier={1.4}
      {...props}
    />
  );
}

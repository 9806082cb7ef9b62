import {Pressable, StyleSheet} from 'react-native';

export default function Touchable({label, role = 'button', style, ...props}) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({pressed}) => [
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: 0.6},
  disabled: {opacity: 0.4},
});

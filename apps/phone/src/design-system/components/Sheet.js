import PropTypes from 'prop-types';
import {
  KeyboardAvoidingView, Modal, Pressable, StyleSheet,
} from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import SheetPanel from './SheetPanel.js';

const styles = StyleSheet.create({
  overlay: { flex: 1, justifyContent: 'flex-end', backgroundColor: 'rgba(4, 6, 16, 0.6)' },
});

/** A modal bottom sheet. Content that can overflow brings its own scroll view or list. */
export default function Sheet({
  isVisible, title, onClose, children,
}) {
  const { isMotionReduced } = useTheme();
  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <SheetPanel title={title} onClose={onClose}>{children}</SheetPanel>
      </KeyboardAvoidingView>
    </Modal>
  );
}

Sheet.propTypes = {
  isVisible: PropTypes.bool.isRequired,
  title: PropTypes.string.isRequired,
  onClose: PropTypes.func.isRequired,
  children: PropTypes.node.isRequired,
};

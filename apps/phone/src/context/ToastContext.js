import PropTypes from 'prop-types';
import { useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import Toast from '../design-system/components/Toast.js';
import { createRequiredContext } from './createRequiredContext.js';
import { useServices } from './ServicesContext.js';
import { ThemeProvider, useTheme } from './ThemeContext.js';

const DURATION_MS_BY_KIND = { success: 3000, info: 4000, error: 6000 };

const [ToastContext, useToast] = createRequiredContext('ToastProvider');

/**
 * Provides `showToast(message, kind)`. A new toast replaces the visible one.
 * It takes the opposite theme, to stand out from the cards under it.
 */
function ToastProvider({ children }) {
  const { haptics } = useServices();
  const { isDark } = useTheme();
  const [toast, setToast] = useState(null);

  useEffect(() => {
    if (!toast) return undefined;
    const timeoutId = setTimeout(() => setToast(null), DURATION_MS_BY_KIND[toast.kind]);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  const value = useMemo(() => ({
    showToast(message, kind = 'success') {
      setToast({ message, kind });
      AccessibilityInfo.announceForAccessibility(message);
      if (kind !== 'info') haptics.playHaptic(kind);
    },
  }), [haptics]);

  return (
    <ToastContext value={value}>
      {children}
      {toast && (
        <ThemeProvider fixedThemeName={isDark ? 'light' : 'dark'}>
          <Toast key={toast.message} message={toast.message} kind={toast.kind} />
        </ThemeProvider>
      )}
    </ToastContext>
  );
}

ToastProvider.propTypes = { children: PropTypes.node.isRequired };

export { ToastProvider, useToast };

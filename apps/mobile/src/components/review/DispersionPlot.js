/**
 * Where putts finished around the hole. `full` has turf and labelled axes, `compact` is
 * transparent and fills the box that `style` gives it, and `thumbnail` leads a list row.
 */

import { memo } from 'react';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { OverlayTheme } from '../../context/ThemeContext';
import TurfStripes from '../../design-system/components/TurfStripes';
import { stylePropType } from '../../design-system/propTypes';
import { radii } from '../../design-system/spacing';
import { fixedColors } from '../../design-system/themes';
import { computeDispersionLayout } from '../../domain/dispersion';
import { summarizePutts } from '../../domain/statistics';
import useLayoutSize from '../../hooks/useLayoutSize';
import DispersionCrosshair from './DispersionCrosshair';
import DispersionGrid from './DispersionGrid';
import DispersionMarks from './DispersionMarks';
import { puttsPropType } from './propTypes';

const THUMBNAIL_SIZE = { width: 42, height: 42 };

// The insets keep the marks clear of the axis labels.
const VARIANTS = {
  full: { insets: { side: 60, top: 14, bottom: 32 }, maxHoleRadius: 30, dotRadius: 5.5 },
  compact: { insets: { side: 34, top: 12, bottom: 12 }, maxHoleRadius: 18, dotRadius: 4.25 },
  thumbnail: { insets: { side: 5, top: 5, bottom: 5 }, maxHoleRadius: 5.5, dotRadius: 2.25 },
};

const styles = StyleSheet.create({
  full: { height: 204, backgroundColor: fixedColors.turf800 },
  compact: {},
  thumbnail: { ...THUMBNAIL_SIZE, borderRadius: radii.control, overflow: 'hidden' },
});

function computeLayout(putts, { width, height }, { insets, maxHoleRadius }) {
  const area = {
    left: insets.side,
    right: width - insets.side,
    top: insets.top,
    bottom: height - insets.bottom,
  };
  const hasRoom = area.right > area.left && area.bottom > area.top;
  return hasRoom ? computeDispersionLayout(putts, area, maxHoleRadius) : null;
}

function DispersionPlot({ putts, variant = 'full', style = undefined }) {
  const { t } = useTranslation('session');
  const { size: measuredSize, onLayout } = useLayoutSize();
  const isThumbnail = variant === 'thumbnail';
  const size = isThumbnail ? THUMBNAIL_SIZE : measuredSize;
  const layout = size && computeLayout(putts, size, VARIANTS[variant]);
  const { sideCounts, targetDistanceRangeM } = summarizePutts(putts);
  const viewProps = isThumbnail
    ? { 'aria-hidden': true }
    : { accessible: true, role: 'img', 'aria-label': t('plot.description', sideCounts), onLayout };

  return (
    <View style={[styles[variant], style]} {...viewProps}>
      {variant !== 'compact' && <TurfStripes stripeCount={isThumbnail ? 3 : 6} />}
      {layout && (
        <OverlayTheme>
          <Svg style={StyleSheet.absoluteFill} {...size}>
            {variant === 'full' && targetDistanceRangeM && (
              <DispersionGrid layout={layout} size={size} targetRangeM={targetDistanceRangeM} />
            )}
            {variant === 'compact' && <DispersionCrosshair hole={layout.hole} size={size} />}
            <DispersionMarks
              layout={layout}
              maxDotRadius={VARIANTS[variant].dotRadius}
              hasEllipse={!isThumbnail}
            />
          </Svg>
        </OverlayTheme>
      )}
    </View>
  );
}

DispersionPlot.propTypes = {
  putts: puttsPropType.isRequired,
  variant: PropTypes.oneOf(Object.keys(VARIANTS)),
  style: stylePropType,
};

export default memo(DispersionPlot);

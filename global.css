@tailwind base;
@tailwind components;
@tailwind utilities;

/* React Native's default. A browser would shrink a chart to its wrapper and clip a dot on the x-axis. */
svg {
  flex-shrink: 0;
}

import { Box, type BoxProps } from './elements';

/** Things side by side that move to the next line when they do not fit. */
export function Wrap({ className = '', ...rest }: BoxProps) {
  return <Box className={`flex-row flex-wrap gap-x-2 ${className}`} {...rest} />;
}

import { Box, type BoxProps } from './elements';

export function Card({ className = '', ...rest }: BoxProps) {
  return <Box className={`overflow-hidden rounded-card border border-hair bg-card ${className}`} {...rest} />;
}

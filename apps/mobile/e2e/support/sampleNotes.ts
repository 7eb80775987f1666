export const MEMBRANE_NOTES = `# Membrane transport

Diffusion is the movement of a substance from high concentration to low concentration. Osmosis is the movement of water across a membrane toward the side with more solute.

Active transport is the movement of a substance against its concentration gradient. Cells need active transport because diffusion only moves a substance down its gradient.

# Cellular respiration

Glycolysis is the pathway that splits glucose into two molecules of pyruvate. Fermentation is the process that regenerates NAD+ when no oxygen is available.
`;

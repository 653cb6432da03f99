@import 'tailwindcss';
@import 'uniwind';

@theme {
  /* `xs:` applies on every phone but the narrowest. */
  --breakpoint-xs: 360px;
  /* Each weight of Inter is its own font family. */
  --font-weight-*: initial;
  --font-regular: 'Inter_400Regular';
  --font-medium: 'Inter_500Medium';
  --font-semibold: 'Inter_600SemiBold';
  --font-bold: 'Inter_700Bold';
  --shadow-card: 0 2px 10px #0000000A;
  --shadow-floating: 0 6px 20px #00000024;
}

@layer theme {
  :root {
    @variant light {
      --color-background: #F3F4F7;
      --color-background-transparent: #F3F4F700;
      --color-glow-start: #DDF7AC;
      --color-glow-end: #CDEBF0;
      --color-surface: #FFFFFF;
      --color-surface-muted: #EFF0F3;
      --color-surface-translucent: #FFFFFFB3;
      --color-sheet: #F3F4F7;
      --color-tab-bar: #FFFFFFF0;
      --color-card-border: #FFFFFF;
      --color-divider: #E9EAEE;
      --color-outline: #8A8D94;
      --color-foreground: #1B1B1B;
      --color-muted: #5A5D64;
      --color-accent: #A3E635;
      --color-on-accent: #1B1B1B;
      --color-secondary: #38BDF8;
      --color-positive: #3F6212;
      --color-positive-soft: #ECFCCB;
      --color-warning: #92400E;
      --color-warning-soft: #FEF3C7;
      --color-warning-border: #F5C451;
      --color-danger: #B91C1C;
      --color-danger-soft: #FEE2E2;
      --color-info: #075985;
      --color-info-soft: #E0F2FE;
      --color-violet: #6D28D9;
      --color-violet-soft: #EDE9FE;
      --color-media: #09090B;
      --color-on-media: #FAFAFA;
    }

    @variant dark {
      --color-background: #09090B;
      --color-background-transparent: #09090B00;
      --color-glow-start: #2E3D10;
      --color-glow-end: #24320E;
      --color-surface: #1B1B1E;
      --color-surface-muted: #2B2B2F;
      --color-surface-translucent: #FFFFFF14;
      --color-sheet: #111113;
      --color-tab-bar: #232326F0;
      --color-card-border: #292929;
      --color-divider: #292929;
      --color-outline: #77777F;
      --color-foreground: #FAFAFA;
      --color-muted: #ABABB3;
      --color-accent: #A3E635;
      --color-on-accent: #1B1B1B;
      --color-secondary: #38BDF8;
      --color-positive: #A3E635;
      --color-positive-soft: #2F3A20;
      --color-warning: #FBBF24;
      --color-warning-soft: #3B321E;
      --color-warning-border: #755D20;
      --color-danger: #FB8A8A;
      --color-danger-soft: #3E2629;
      --color-info: #38BDF8;
      --color-info-soft: #1F333F;
      --color-violet: #C4B5FD;
      --color-violet-soft: #302B44;
      --color-media: #000000;
      --color-on-media: #FAFAFA;
    }
  }
}

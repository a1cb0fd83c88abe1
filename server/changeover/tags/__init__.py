"""Topics that members apply to articles."""

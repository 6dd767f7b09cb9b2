"""One reader per file format. Each returns a SourceFile and validates nothing but structure."""

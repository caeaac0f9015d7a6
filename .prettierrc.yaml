tabWidth: 4
semi: false
printWidth: 100
overrides:
    - files: "*.md"
      options:
          tabWidth: 2
          proseWrap: never

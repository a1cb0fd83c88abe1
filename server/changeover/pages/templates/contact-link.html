<a href="mailto:{{ contact_email }}">{{ contact_email }}</a>
